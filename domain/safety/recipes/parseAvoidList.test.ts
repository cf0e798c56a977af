import { parseAvoidList } from './parseAvoidList';

it.each([
  ['Vinegar, lemons', ['vinegar', 'lemons']],
  ['No bleach or ammonia, please!', ['bleach', 'ammonia']],
  ['anything with  cream of tartar', ['cream of tartar']],
  ['alcohol-based products', ['alcohol']],
  ['Borax; BORAX', ['borax']],
  [' , no', []],
])('parses "%s" as %j', (entry, expected) => {
  expect(parseAvoidList([entry])).toEqual(expected);
});
