import { parseUtcOffsetMin } from '../isoTime';
import { MAX_XML_BYTES } from '../limits';
import { commonSport, noFacts, sportNamed, type Sport } from '../rideFacts';
import { RideFileError, checkFileSize, quoted } from '../rideFileError';
import { noSamples, type SampleReader } from '../sampleReader';
import { DIALECTS_BY_ROOT, type Dialect } from './dialects';
import { OWN_CREATOR } from './ownExtensions';
import { createOwnRuns } from './ownRuns';
import { createXmlPoints, emptyPoint, type PointTexts } from './xmlPoints';
import { createXmlWalker, plainName, type XmlVisitor } from './xmlWalker';

interface TrackVisitor extends XmlVisitor, Pick<SampleReader, 'finish' | 'facts'> {}

function createTrackVisitor({ format, trackElement, pointElement, fields }: Dialect, isOwn: boolean): TrackVisitor {
  const points = createXmlPoints(format);
  const ownRuns = isOwn ? createOwnRuns() : null;
  const facts = noFacts();
  const sports: (Sport | null)[] = [];
  let point: PointTexts | null = null;

  function setField(texts: PointTexts, name: string, text: string): void {
    const field = fields.get(name);
    if (field && texts[field] === '') texts[field] = text;
  }

  function openOutsidePoint(name: string, attributes: Record<string, string>): void {
    if (name === trackElement) points.startTrack();
    else if (name === 'trk') ownRuns?.startTrack();
    else if (name === 'run')
      ownRuns?.mark({ startedAt: Number(attributes.startedAt), endedAt: Number(attributes.endedAt) });
    else if (name === 'activity' && 'Sport' in attributes) sports.push(sportNamed(attributes.Sport));
    else if (name === 'course' && format === 'TCX') {
      throw new RideFileError('noTimes', 'the TCX is a planned course, not a recording');
    }
  }

  function closeOutsidePoint(name: string, text: string, parent: string): void {
    if ((name === 'type' && parent === 'trk') || name === 'activity') sports.push(sportNamed(text));
    else if (name === 'timezone') facts.utcOffsetMin = parseUtcOffsetMin(text);
  }

  return {
    open(name, attributes) {
      if (name === pointElement) point = emptyPoint();
      if (!point) return openOutsidePoint(name, attributes);
      for (const key in attributes) setField(point, plainName(key), attributes[key].trim());
    },
    close(name, text, parent) {
      if (!point) return closeOutsidePoint(name, text, parent);
      if (name !== pointElement) return setField(point, name, text);
      const kept = points.add(point);
      if (kept) ownRuns?.add(kept);
      point = null;
    },
    finish() {
      const { pieces, utcOffsetMin } = points.finish();
      facts.utcOffsetMin ??= utcOffsetMin;
      facts.sport = commonSport(sports) ?? (isOwn ? 'snow' : null);
      facts.corrections = ownRuns?.corrections() ?? [];
      return pieces;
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
      return visitor?.finish() ?? [];
    },
    facts: () => visitor?.facts() ?? noFacts(),
  };
}
