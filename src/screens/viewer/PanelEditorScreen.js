import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function PanelEditorScreen() {
  return <Screen header={<Header />} />;
}
