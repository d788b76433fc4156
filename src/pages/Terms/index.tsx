import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { type TextSection, TextSections } from '@/components/TextSections';

const SECTIONS: TextSection[] = [
  {
    heading: 'What Duskpick does',
    body: "Duskpick suggests films and shows where they stream, for your personal use. It doesn't play films, and watching one may need a subscription or a payment to another service.",
  },
  {
    heading: 'Film information',
    body: 'Film details and availability come from TMDB and JustWatch, and can be wrong or out of date. Age ratings are the US ones. Check with the service before you pay or press play.',
  },
  {
    heading: 'Pro',
    body: 'Pro gives you unlimited mood searches, up to 30 an hour. Your store account is charged the price shown when you subscribe, and again each month or year until you cancel. A free trial becomes a paid subscription when it ends.',
  },
  {
    heading: 'Cancelling',
    body: "Cancel in your store account at least 24 hours before a renewal. You keep Pro until the period ends. Deleting the app or your account doesn't cancel it. The store handles refunds.",
  },
  {
    heading: 'Your account',
    body: 'Anyone who can read your e-mail can sign in as you, so keep it secure. You can delete your account in Settings at any time.',
  },
];

export function TermsPage() {
  return (
    <ScrollScreen header={<StackHeader exit="back" title="Terms" />}>
      <TextSections sections={SECTIONS} />
    </ScrollScreen>
  );
}
