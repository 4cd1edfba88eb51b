import { useNavigation } from '@react-navigation/native';

export function useStartNextEpisode() {
  const navigation = useNavigation();
  return () => navigation.navigate('CreatePhoto');
}

export function useReviseStory() {
  const navigation = useNavigation();
  return () => navigation.navigate('CreatePhoto');
}
