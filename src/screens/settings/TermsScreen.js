import { Screen } from '@/components/Screen';

export function TermsScreen() {
  return <Screen />;
}
