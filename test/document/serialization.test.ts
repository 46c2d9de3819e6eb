import { createProject, createTextFrame } from '@test/builders';
import fixture from '@test/fixtures/projectVersion1.json';
import { type Project, projectSchema } from '@/document/schema';
import { type ParseResult, parseProject, serializeProject } from '@/document/serialization';

const FRAME_SHAPES = projectSchema.shape.frames.element.options.map(({ shape }) => shape);

function parseFixture(overrides: object): ParseResult<Project> {
  return parseProject(fixture.id, JSON.stringify({ ...fixture, ...overrides }));
}

describe('schema version 1', () => {
  it('loads every field of the stored fixture unchanged', () => {
    expect(parseFixture({})).toEqual({ status: 'parsed', value: fixture });
  });

  it('has every project field in the fixture', () => {
    expect(Object.keys(fixture).sort()).toEqual(Object.keys(projectSchema.shape).sort());
  });

  it.each(FRAME_SHAPES)('has every field of a $kind.value frame in the fixture', (shape) => {
    const frames = fixture.frames.filter(({ kind }) => kind === shape.kind.value);

    expect(new Set(frames.flatMap(Object.keys))).toEqual(new Set(Object.keys(shape)));
  });

  it.each([
    { type: 'ink', value: 'paper' },
    { type: 'color', value: '#336699' },
    {
      type: 'search',
      value: 'downloads/linen.jpg',
      sourceWidth: 512,
      sourceHeight: 512,
      isTile: true,
    },
  ])('loads a background of type $type', (background) => {
    expect(parseFixture({ background })).toMatchObject({ value: { background } });
  });
});

describe('migration', () => {
  it.each([undefined, 0, 1])('maps the headline face at schemaVersion %s', (schemaVersion) => {
    const frames = [{ ...createTextFrame(), face: 'headline' }, createTextFrame({ face: 'sys2' })];

    expect(parseFixture({ schemaVersion, frames })).toMatchObject({
      value: { schemaVersion: 1, frames: [{ face: 'bundledSerif' }, { face: 'sys2' }] },
    });
  });
});

describe('validation', () => {
  it('recognizes a newer version whatever its other fields are', () => {
    expect(parseProject('next', '{"schemaVersion":2}')).toEqual({ status: 'newer-version' });
  });

  it.each(['', 'null', '[]', '{"schemaVersion":1,"id":"a'])('reports %j as corrupt', (json) => {
    expect(parseProject('a', json)).toEqual({ status: 'corrupt' });
  });

  it('reports a value whose id differs from its key as corrupt', () => {
    expect(parseFixture({ id: 'other' })).toEqual({ status: 'corrupt' });
  });

  it('refuses to serialize a coordinate that JSON would turn into null', () => {
    const project = createProject({ frames: [createTextFrame({ x: Number.NaN })] });

    expect(() => serializeProject(project)).toThrow('NaN');
  });
});
