import productionConfig from '../app.json';

const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } =
  productionConfig.expo;

// Expo Go and the browser preview ignore native settings such as plugins and permissions.
export default {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  web: { favicon: require.resolve('../assets/icon.png') },
  extra: { apiPort: process.env.PORT ?? '3000' },
};
