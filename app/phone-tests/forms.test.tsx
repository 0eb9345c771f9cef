import { RuleError } from '@rollbook/core/problems';
import { day, integer, listOf, optional, time, weekday } from '@rollbook/core/tables/fields';
import { render, screen, userEvent } from '@testing-library/react-native';
import { object } from 'yup';
import { Button } from '../src/ui/buttons';
import { DayField } from '../src/ui/forms/day-field';
import { Form } from '../src/ui/forms/form';
import { MultiChoiceField } from '../src/ui/forms/multi-choice-field';
import { NumberField } from '../src/ui/forms/number-field';
import { TimeField } from '../src/ui/forms/time-field';
import { useSchemaForm } from '../src/ui/forms/use-form';
import { useSave } from '../src/ui/forms/use-save';
import { UiProvider } from '../src/ui/provider';

const schema = object({ day: optional(day()), time: time(), count: integer(1, 400), weekdays: listOf(weekday()) });
const OPENED = { day: '2027-03-28', time: '18:05', count: 8, weekdays: [] };

function Editor({ write }) {
  const form = useSchemaForm(schema, OPENED);
  const save = useSave(form, write);
  return (
    <Form save={save}>
      <DayField control={form.control} name="day" label="Day" optional />
      <TimeField control={form.control} name="time" label="Time" />
      <NumberField control={form.control} name="count" label="Count" />
      <MultiChoiceField control={form.control} name="weekdays" label="On" options={[{ value: 3, label: 'Wed' }]} />
      <Button label="Submit" onPress={save.submit} />
    </Form>
  );
}

const open = (write) => render(<Editor write={write} />, { wrapper: UiProvider });
const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('the pickers hand back the day and time that they were given', async () => {
  const write = jest.fn();
  open(write);
  await press('combobox', 'Day');
  await press('button', 'Save');
  await press('combobox', 'Time');
  await press('button', 'Done');
  await press('checkbox', 'Wed');
  await press('button', 'Submit');
  expect(write.mock.calls).toEqual([[{ ...OPENED, weekdays: [3] }]]);
});

test('a save that is under way ignores a second tap', async () => {
  const write = jest.fn(() => new Promise(() => {}));
  open(write);
  await press('button', 'Submit');
  await press('button', 'Submit');
  expect(write).toHaveBeenCalledTimes(1);
});

test('bad input, a broken rule and any other failure are each put into words', async () => {
  open(
    jest
      .fn()
      .mockRejectedValueOnce(new RuleError('tooLarge:12', 'count'))
      .mockRejectedValueOnce(new Error('SQLITE_FULL')),
  );
  await press('button', 'Submit');
  expect(screen.getByText('Enter 12 or less.')).toBeOnTheScreen();
  await press('button', 'Submit');
  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  await userEvent.type(screen.getByLabelText('Count'), 'x');
  expect(screen.getByText('Enter a number, using digits only.')).toBeOnTheScreen();
});
