import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Chip } from './components/Chip';
import { Field } from './components/Field';

test('a selected chip has the selected state', async () => {
  await render(<Chip label="Mine" selected />);

  expect(screen.getByRole('button', { name: 'Mine' })).toBeSelected();
});

test("VoiceOver announces a field's error", async () => {
  await render(<Field label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter a name.',
    { queue: true },
  );
});
