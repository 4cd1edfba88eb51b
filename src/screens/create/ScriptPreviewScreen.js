import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function ScriptPreviewScreen() {
  return <Screen header={<Header />} />;
}
