import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>Share</Text>);

  expect(StyleSheet.flatten(screen.getByText('Share').props.style).lineHeight).toBeUndefined();
});

test("a heading asks both platforms' line breakers to avoid a short last line", () => {
  render(<Text variant="title">一枚の写真からはじめよう</Text>);

  expect(screen.getByRole('heading').props).toMatchObject({
    lineBreakStrategyIOS: 'standard',
    textBreakStrategy: 'balanced',
  });
});
