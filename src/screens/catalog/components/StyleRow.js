import { useNavigation } from '@react-navigation/native';

import { CatalogRow } from './CatalogRow';

export function StyleRow({ artStyle, eyebrow }) {
  const navigation = useNavigation();

  return (
    <CatalogRow
      thumbUrl={artStyle.thumbUrl}
      eyebrow={eyebrow}
      title={artStyle.name}
      description={artStyle.description}
      onPress={() => navigation.navigate('StyleDetail', { styleId: artStyle.id })}
    />
  );
}
