import { Screen } from '@/components/Screen';

export function LanguageScreen() {
  return <Screen />;
}
