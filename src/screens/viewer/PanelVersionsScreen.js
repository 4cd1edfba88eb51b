import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function PanelVersionsScreen() {
  return <Screen header={<Header />} />;
}
