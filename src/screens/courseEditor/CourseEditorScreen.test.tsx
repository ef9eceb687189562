import { fireEvent, screen } from '@testing-library/react-native';

import { ANSTRUTHER, HERON_CREEK } from '@test/courses';
import { fillField, pressButton, selectOption, selectTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openEditor(course = ANSTRUTHER) {
  const app = await renderApp({ courses: [course] });
  await selectTab('Courses');
  await pressButton(new RegExp(`^${course.name}`));
  return app;
}

it('shows the error of an empty field only once it has been left', async () => {
  await renderApp({ courses: [] });
  await pressButton('Add your first course');
  expect(screen.queryByRole('alert')).toBeNull();

  fireEvent(screen.getByLabelText('Hole 1 stroke index'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the stroke index');
});

it('keeps a stroke index that is focused and left without typing', async () => {
  await openEditor();
  const field = screen.getByLabelText('Hole 1 stroke index');

  fireEvent(field, 'focus');
  fireEvent(field, 'blur');

  expect(field).toHaveDisplayValue('9');
});

it('keeps the back nine through a switch to 9 holes and back', async () => {
  await openEditor(HERON_CREEK);

  await selectOption('Course length 9 holes');
  await selectOption('Course length 18 holes');

  expect(screen.getByLabelText('Hole 16 stroke index')).toHaveDisplayValue('18');
});

it('renumbers a 9-hole card whose stroke indexes go above 9', async () => {
  await openEditor();
  await fillField('Hole 5 stroke index', '17');

  await pressButton('Renumber 1–9');

  expect(
    screen
      .getAllByLabelText(/stroke index$/)
      .map((field) => field.props.value)
      .join(' '),
  ).toBe('8 5 2 7 9 6 1 3 4');
});

describe('an 18-hole rating on 9 holes', () => {
  it('is halved in one tap', async () => {
    await openEditor();
    await fillField('Course rating', '63.4');

    await pressButton('Use 31.7');

    expect(screen.getByLabelText('Course rating')).toHaveDisplayValue('31.7');
  });

  it('is saved unchanged after a confirmation', async () => {
    const { courses } = await openEditor();
    await fillField('Course rating', '63.4');

    await pressButton('Save course');
    await pressButton('Keep 63.4');

    expect((await courses.findCourse(ANSTRUTHER.id))?.courseRating).toBe(63.4);
  });
});

it('asks before leaving with changes', async () => {
  await openEditor();
  await fillField('Tee name', 'Blue');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Tee name')).toHaveDisplayValue('Blue');
});

it('keeps what was typed when the save fails', async () => {
  const { driver } = await openEditor();
  await fillField('Tee name', 'Blue');
  driver.setReadOnly(true);

  await pressButton('Save course');

  expect(screen.getByText(/^Save failed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tee name')).toHaveDisplayValue('Blue');
});

it('lists the edited course once after a double tap on Save', async () => {
  await openEditor();
  await fillField('Tee name', 'Blue');

  await pressButton('Save course', 2);

  expect(screen.getAllByText('Blue tees · 9 holes')).toHaveLength(1);
});
