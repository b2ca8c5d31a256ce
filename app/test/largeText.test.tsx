import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DetailRow } from '@/components/DetailRow';

function renderValue(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
  render(<DetailRow icon="earth" label="Country" value="United Kingdom" />);
  return screen.getByText('United Kingdom');
}

test('a value has a column of its own on the narrowest phone', () => {
  expect(renderValue(320, 1)).toHaveStyle({ textAlign: 'right' });
});

test('a value leaves its column when text is large', () => {
  expect(renderValue(390, 1.5)).not.toHaveStyle({ textAlign: 'right' });
});
