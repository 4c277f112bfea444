import { expect, test } from 'vitest';
import { shortResortName } from './shortResortName';

test.each([
  ['Keystone', 'Keystone'],
  ['Flims/Laax/Falera', 'Flims/Laax/Falera'],
  ['St. Anton/St. Christoph/Stuben/Lech/Zürs/Warth/Schröcken – Ski Arlberg', 'Ski Arlberg'],
  ['Schladming – Planai/Hochwurzen/Hauser Kaibling/Reiteralm (4-Berge-Skischaukel)', 'Schladming'],
  ['Andermatt/Oberalp/Sedrun/Gemsstock', 'Andermatt'],
  ['Skicircus Saalbach-Hinterglemm Leogang Fieberbrunn', 'Skicircus Saalbach…'],
  ['x'.repeat(40), `${'x'.repeat(27)}…`],
])('%s is called %s', (name, short) => {
  expect(shortResortName(name)).toBe(short);
});
