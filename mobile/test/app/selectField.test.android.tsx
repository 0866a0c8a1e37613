import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { SelectField } from '../../src/components/fields/SelectField';
import { getStyle } from '../support/screenActions';

test('the transparent picker is named, and not so transparent that TalkBack skips it', async () => {
  render(
    <SelectField
      label="Role"
      options={[{ label: 'Editor', value: 'editor' }]}
      value="editor"
      onChange={() => undefined}
    />,
  );

  expect(getStyle(await screen.findByLabelText(/^Role/)).opacity).toBeGreaterThan(0);
});
