import { useFormatValue } from '../useFormatValue';

export function FavourValue({ value }) {
  return useFormatValue()(value);
}
