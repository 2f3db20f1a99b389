import {listChangedDetails} from './eventChanges';

const event = {
  date: '2027-05-14',
  startTime: '09:00',
  endTime: '15:00',
  classes: ['5B'],
  transportOptions: ['School bus'],
};

it.each([
  [{date: '2027-05-21'}, ['date']],
  [{startTime: '08:00', endTime: null}, ['time']],
  [{transportOptions: ['Van']}, ['transport']],
  [{transportOptions: ['School bus']}, []],
  [{classes: ['5B', '6A']}, []],
])('lists the change %j as %j', (changes, expected) => {
  expect(listChangedDetails(event, {...event, ...changes})).toEqual(expected);
});
