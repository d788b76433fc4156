import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { type TextSection, TextSections } from '@/components/TextSections';

const SECTIONS: TextSection[] = [
  {
    heading: 'What we keep',
    body: 'Your country and settings, nightly picks, Spotlight scores, and saved and seen films, under a random identifier. If you sign in, we also keep your e-mail address, mood searches and subscription status. We never see your payment details.',
  },
  {
    heading: 'Why',
    body: 'To choose your nightly four, keep your phones in sync and send your sign-in codes. We show no ads, use no analytics service and sell nothing about you.',
  },
  {
    heading: 'Diagnostics',
    body: 'Our servers log which requests your identifier made and whether they worked, never your e-mail address, codes or searches. Your IP address is held briefly to prevent abuse.',
  },
  {
    heading: 'Other companies',
    body: 'Posters load from TMDB, which sees your IP address. Our mail provider delivers your sign-in codes. Trailers and watch options open on other sites, under their own policies.',
  },
  {
    heading: 'Deleting your data',
    body: "Delete it in Settings at any time: it leaves our database and this phone at once. A guest's data is also deleted after 180 days without use.",
  },
];

export function PrivacyPage() {
  return (
    <ScrollScreen header={<StackHeader exit="back" title="Privacy" />}>
      <TextSections sections={SECTIONS} />
    </ScrollScreen>
  );
}
