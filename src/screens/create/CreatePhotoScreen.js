import { Screen } from '@/components/Screen';

export function CreatePhotoScreen() {
  return <Screen />;
}
