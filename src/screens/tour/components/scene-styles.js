import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';

export const sceneStyles = StyleSheet.create({
  floating: { position: 'absolute', boxShadow: '0 12px 28px rgba(0, 0, 0, 0.5)' },
  paper: { borderRadius: 6, backgroundColor: COLORS.paper },
  square: { width: '100%', aspectRatio: 1 },
});
