import type { TimeSpan } from '@ski/engine';
import { parseUtcOffsetMin } from '../isoTime';
import { MAX_XML_BYTES } from '../limits';
import { commonSport, noFacts, sportNamed, type Sport } from '../rideFacts';
import { RideFileError, checkFileSize, quoted } from '../rideFileError';
import { noSamples, type SampleReader } from '../sampleReader';
import { DIALECTS_BY_ROOT, type Dialect } from './dialects';
import { OWN_CREATOR } from './ownExtensions';
import { createXmlPoints, emptyPoint, type PointTexts } from './xmlPoints';
import { createXmlWalker, plainName, type XmlVisitor } from './xmlWalker';

interface TrackVisitor extends XmlVisitor, Pick<SampleReader, 'finish' | 'facts'> {}

function createTrackVisitor({ format, trackElement, pointElement, fields }: Dialect, isOwn: boolean): TrackVisitor {
  const points = createXmlPoints(format);
  const facts = noFacts();
  const sports: (Sport | null)[] = [];
  let point: PointTexts | null = null;
  /** In the app's own GPX, a track with a name is a run. */
  let run: TimeSpan | null = null;

  function setField(texts: PointTexts, name: string, text: string): void {
    const field = fields.get(name);
    if (field && texts[field] === '') texts[field] = text;
  }

  function addPoint(texts: PointTexts): void {
    const fix = points.add(texts);
    if (!fix || !run) return;
    run.startedAt = Math.min(run.startedAt, fix.t);
    run.endedAt = Math.max(run.endedAt, fix.t);
  }

  function closeOutsidePoint(name: string, text: string, parent: string): void {
    if (name === 'type' && parent === 'trk') sports.push(sportNamed(text));
    else if (name === 'activity' && text) sports.push(sportNamed(text));
    else if (name === 'timezone') facts.utcOffsetMin = parseUtcOffsetMin(text);
    else if (name === 'name' && parent === 'trk' && isOwn) run = { startedAt: Infinity, endedAt: -Infinity };
    else if (name === 'trk') {
      if (run && run.endedAt > run.startedAt) facts.runSpans.push(run);
      run = null;
    }
  }

  return {
    open(name, attributes) {
      if (name === pointElement) point = emptyPoint();
      if (point) for (const key in attributes) setField(point, plainName(key), attributes[key].trim());
      else if (name === trackElement) points.startTrack();
      else if (name === 'activity' && 'Sport' in attributes) sports.push(sportNamed(attributes.Sport));
      else if (name === 'course' && format === 'TCX') {
        throw new RideFileError('noTimes', 'the TCX is a planned course, not a recording');
      }
    },
    close(name, text, parent) {
      if (!point) return closeOutsidePoint(name, text, parent);
      if (name !== pointElement) return setField(point, name, text);
      addPoint(point);
      point = null;
    },
    finish() {
      const { samples, utcOffsetMin } = points.finish();
      facts.utcOffsetMin ??= utcOffsetMin;
      facts.sport = commonSport(sports) ?? (isOwn ? 'snow' : null);
      return samples;
    },
    facts: () => facts,
  };
}

/** Reads GPX or TCX. The samples all come at the end, since the tracks of a file may be in any order. */
export function createXmlReader(fileBytes: number): SampleReader {
  let visitor: TrackVisitor | null = null;
  let pushedChars = 0;

  const walker = createXmlWalker({
    open(name, attributes) {
      if (visitor) return visitor.open(name, attributes);
      const dialect = DIALECTS_BY_ROOT.get(name);
      if (!dialect)
        throw new RideFileError('unknownKind', `not a ride file: it is XML of another kind, ${quoted(name)}`);
      checkFileSize(fileBytes, MAX_XML_BYTES, `${dialect.format} file`);
      visitor = createTrackVisitor(dialect, attributes.creator === OWN_CREATOR);
    },
    close: (name, text, parent) => visitor?.close?.(name, text, parent),
  });

  return {
    push(text) {
      // A pipe or a gzip does not tell its size beforehand.
      checkFileSize((pushedChars += text.length), MAX_XML_BYTES);
      walker.push(text);
      return noSamples();
    },
    finish() {
      walker.finish();
      return visitor?.finish() ?? noSamples();
    },
    facts: () => visitor?.facts() ?? noFacts(),
  };
}
