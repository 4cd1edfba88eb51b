import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function CharactersScreen() {
  return <Screen header={<Header />} />;
}
