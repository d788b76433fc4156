import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { LinkRow, ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectEmail } from '@/store/session/slice';

import { DeleteAccountRow } from './DeleteAccountRow';
import { FilmPreferences } from './FilmPreferences';
import { ReminderSettings } from './ReminderSettings';
import { SignOutRow } from './SignOutRow';
import { SubscriptionRow } from './SubscriptionRow';

export function SettingsPage() {
  const navigation = useNavigation();
  const email = useAppSelector(selectEmail);
  return (
    <ScrollScreen header={<TabHeader title="Settings" />}>
      <Card>
        {email === null ? (
          <LinkRow
            icon="account-outline"
            label="Sign in"
            value="Sync your films"
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <ListRow icon="email-outline" label={email} />
        )}
        <SubscriptionRow />
      </Card>
      <FilmPreferences />
      <ReminderSettings />
      <Card>
        <LinkRow
          icon="information-outline"
          label="About"
          onPress={() => navigation.navigate('About')}
        />
        {email !== null && <SignOutRow />}
        <DeleteAccountRow />
      </Card>
    </ScrollScreen>
  );
}
