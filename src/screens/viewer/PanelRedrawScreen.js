import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function PanelRedrawScreen() {
  return <Screen header={<Header />} />;
}
