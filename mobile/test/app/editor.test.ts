import { expect, test } from '@jest/globals';
import type { Program } from '@prelude/domain/programs/programSchemas';
import { act, screen, waitFor } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { createSampleWard, fetchAs, type SampleWard } from '../support/backend';
import { launchApp, launchAppAs, terminateApp } from '../support/launchApp';
import { pickDateTime } from '../support/pickerActions';
import { enterText, findControl, findText, pressControls } from '../support/screenActions';
import { dispatchViewCommand } from '../support/viewCommands';

const PROGRAM_DATE = '2099-03-08';

async function chooseHymn(query: string, optionLabel: RegExp): Promise<void> {
  await enterText('Number or title', query);
  await pressControls(optionLabel);
}

async function choosePerson(query: string, optionLabel: RegExp): Promise<void> {
  await enterText('Search, or type any name', query);
  await pressControls(optionLabel);
}

async function startProgram({ editor }: SampleWard, sourceLabel: RegExp): Promise<void> {
  await launchAppAs(editor);
  await pressControls(/^Lead/, 'New Program');
  await pickDateTime('Date', new Date(`${PROGRAM_DATE}T12:00`));
  await findText('Sun, Mar 8, 2099');
  await pressControls(sourceLabel);
  await findText('Presiding');
}

async function publishProgram({ member, ward }: SampleWard): Promise<Program> {
  await pressControls('Publish');
  await findText('Publish this program?');
  await pressControls('Publish');
  return waitFor(async () => {
    const [program] = await fetchAs(member, `/wards/${ward.id}/programs?from=${PROGRAM_DATE}`);
    expect(program).toBeDefined();
    return program;
  });
}

test('an editor builds a program with the pickers, and members get it once it is published', async () => {
  const sample = await createSampleWard();
  await startProgram(sample, /^Blank program/);

  await choosePerson('mark ols', /^Mark Olsen/);
  await pressControls('Close', 'Add item', 'Opening hymn');
  await chooseHymn('2', /^2, The Spirit of God/);
  await pressControls('Add item', 'Speaker');
  await choosePerson('ana lop', /^Ana López/);

  expect(await publishProgram(sample)).toMatchObject({
    date: PROGRAM_DATE,
    presiding: 'Mark Olsen',
    items: [
      { type: 'openingHymn', hymnNumber: 2 },
      { type: 'speaker', personName: 'Ana López' },
    ],
  });
});

test('a dropped row is published in its new position', async () => {
  const sample = await createSampleWard();
  await startProgram(sample, /^Sacrament/);
  await pressControls('Close');
  await findControl(/^Opening hymn/);

  // The gesture itself runs on the UI thread, which Jest does not have.
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  const [first, second, ...others] = data;
  act(() => void onDragEnd({ from: 0, to: 1, data: [second, first, ...others] }));

  const { items } = await publishProgram(sample);
  expect(items.slice(0, 2)).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test('an unsaved change survives the app being killed', async () => {
  await launchAppAs((await createSampleWard()).editor);
  await pressControls(/^Lead/, 'Continue', /^Sacrament hymn/);
  await chooseHymn('amazed', /I Stand All Amazed/);
  await pressControls('Close');
  await findText('I Stand All Amazed');

  terminateApp();
  launchApp();
  await pressControls(/^Lead/, 'Continue');

  await findControl(/^Sacrament hymn, I Stand All Amazed/);
});

test('typing in a sheet never overwrites the native text, which would move the caret', async () => {
  await launchAppAs((await createSampleWard()).editor);
  await pressControls(/^Lead/, 'Continue', /^Sacrament hymn/);

  await enterText('Number or title', 'amazed');
  await findText('I Stand All Amazed');

  const commandNames = dispatchViewCommand.mock.calls.map(([, commandName]) => commandName);
  expect(commandNames).not.toContain('setTextAndSelection');
});

test('the idle list leaves short and horizontal pans to scrolling and swipe-back', async () => {
  const nativeScrollThreshold = 10;
  await launchAppAs((await createSampleWard()).editor);
  await pressControls(/^Lead/, 'Continue');
  await findText('+ Choose a hymn');

  expect(screen.UNSAFE_getByType(DraggableFlatList).props.activationDistance).toBeGreaterThan(
    nativeScrollThreshold,
  );
});
