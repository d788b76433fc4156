import { createProductionConfig } from '../productionConfig';

it("uses the given API URL and TMDB's image host", () => {
  expect(createProductionConfig('https://api.example.com')).toEqual({
    apiUrl: 'https://api.example.com',
    imageBaseUrl: 'https://image.tmdb.org/t/p',
  });
});

it.each([undefined, ''])('names EXPO_PUBLIC_API_URL when the API URL is %p', apiUrl => {
  expect(() => createProductionConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
