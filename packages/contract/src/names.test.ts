import { expect, test } from 'vitest';
import { visibleOrNull } from './names';
import { displayNameSchema } from './profile';

const faultsOf = (name: string) => displayNameSchema.safeParse(name).error?.issues.map(({ message }) => message) ?? [];

test.each([
  ['nameInvisible', ['\u3164\u3164', '\u2800\u2800', '\u200b\u200b', '\uffa0 \u115f', '\u0301\u0301']],
  [
    'nameStackedMarks',
    ['Za\u0301\u0302\u0303\u0304lgo', 'A\u0301\u200b\u0302\u200b\u0303a', 'ก\u0e49\u0e49\u0e49\u0e49'],
  ],
  ['nameLink', ['https://x.example', 'www.cheap-skis', 'ski-deals.com', 't.me/ada', 'ｓｋｉ．ｃｏｍ']],
  ['nameReserved', ['Alma (demo)', 'Alma ( DEMO )', 'Alma （de\u200bmo）']],
  [
    'nameObscene',
    ['xXfuckXx', 'sh1t', 'ShitRider', 'SHITHEAD', 'Wankers', 'fu\u200bck', 'Fück', 'Arschloch', 'Enculé'],
  ],
  ['nameObscene', ['Big Dick', 'Dick Head', 'Dickhead', 'Bullshit', 'Bitch', 'Dick Fuck', 'Salope']],
])('%s is the one fault of these names', (fault, names) => {
  for (const name of names) expect([name, faultsOf(name)]).toEqual([name, [fault]]);
});

test('real names pass, in any script', () => {
  const names = `Annalena, Analía, Anusha, Cummings, Dickson, FUKUDA, Fagerli, Hancock, Kinoshita, Semenov, Assmann,
    Dick, Dick Durrance, Trần Thị Bích, Harshit, Siriporn, Supaporn, Fu Kang, Salopek, Slutskaya, J.De Vries, J.P.,
    Max 717, Scunthorpe, St. Moritz, Pornchai, Nazim, Fickert, Titouan, Sexten, J.Smith, St.Anton, Demo Day, Nguyễn Thị Huệ, ကျော်မြို့, कृष्णा, น้ำผึ้ง, 김민준, 🏂⛷️`;
  expect(names.split(/,\s+/).filter((name) => faultsOf(name).length > 0)).toEqual([]);
});

test('an empty name is only too short', () => {
  expect(faultsOf(' ')).toEqual(['displayNameLength']);
});

test("a run's name of invisible characters counts as none", () => {
  expect(['\u3164', '\u2800 \u200b', '', null, '.'].map(visibleOrNull)).toEqual([null, null, null, null, '.']);
});
