import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function PhotoEditorScreen() {
  return <Screen header={<Header />} />;
}
