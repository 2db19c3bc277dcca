// title, date, startTime, endTime, location, warnings
const CLASSES = [
  ['Linear Algebra', '2027-01-11', '09:00', '10:30', 'Room B2'],
  ['Organic Chemistry', '2027-01-11', '14:00', '16:00', 'Lab 1', ['ambiguous_time']],
  ['Study group', '2027-01-12', '10:00', '11:00', 'Library'],
  ['Statistics', '2027-01-12', '12:00', '13:30', 'Hall A'],
  ['Linear Algebra', '2027-01-13', '09:00', '10:30', 'Room B2'],
  ['Physics', '2027-01-13', '11:00', '13:00', 'C14'],
  ['Organic Chemistry', '2027-01-14', '10:00', '12:00', 'Lab 1'],
  ['Statistics', '2027-01-14', '13:00', '14:30', 'Hall A'],
  ['Physics', '2027-01-15', '09:00', '10:00', 'C14'],
  ['Spanish', '2027-01-15', '11:30', '13:00', 'D3'],
  ['Linear Algebra', '2027-01-15', '14:00', '15:30', 'Room B2'],
];

export const SPRING_TIMETABLE = {
  title: 'Spring timetable',
  termStartDate: '2027-01-11',
  termEndDate: '2027-03-26',
  events: CLASSES.map(([title, date, startTime, endTime, location, warnings = []]) => ({
    title,
    date,
    startTime,
    endTime,
    location,
    warnings,
    recurrence: 'FREQ=WEEKLY;UNTIL=20270326',
  })),
};
