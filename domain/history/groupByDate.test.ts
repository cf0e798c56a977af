import { groupByDate } from './groupByDate';

/** Thursday. */
const options = { today: '2027-01-14', dayStartHour: 4, firstWeekday: 1 };

function buildEntries(...dateTimes) {
  return dateTimes.map((dateTime) => ({ createdAt: Date.parse(dateTime) }));
}

describe('groupByDate', () => {
  it.each([
    ['2027-01-14T04:00', 'Today'],
    ['2027-01-14T03:59', 'Yesterday'],
    ['2027-01-11T12:00', 'This week'],
    ['2027-01-10T12:00', 'January 2027'],
    ['2026-01-14T12:00', 'January 2026'],
  ])('puts %s under %s', (dateTime, title) => {
    expect(groupByDate(buildEntries(dateTime), options)).toMatchObject([{ title }]);
  });

  it('puts a future date under Today, as after travel to the west', () => {
    expect(groupByDate(buildEntries('2027-01-15T09:00'), options)).toMatchObject([{ title: 'Today' }]);
  });

  it('includes Sunday in a week that starts on Sunday', () => {
    const sections = groupByDate(buildEntries('2027-01-10T12:00'), { ...options, firstWeekday: 0 });

    expect(sections).toMatchObject([{ title: 'This week' }]);
  });

  it('dates each entry of a month', () => {
    const sections = groupByDate(buildEntries('2026-12-25T12:00', '2026-12-01T12:00'), options);

    expect(sections).toMatchObject([{ data: [{ dateCaption: 'Fri 25 Dec' }, { dateCaption: 'Tue 1 Dec' }] }]);
  });
});
