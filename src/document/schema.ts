import { z } from 'zod';
import { FORMAT_IDS } from '@/document/formats';
import { INK_IDS } from '@/document/inks';
import {
  MAX_BORDER_WIDTH_PT,
  MAX_CORNER_RADIUS_PT,
  MAX_MARGIN_PT,
  MAX_OUTLINE_WIDTH_PT,
  MAX_PHOTO_COUNT,
  MAX_SLIDE_COUNT,
  MAX_SPACING_PT,
  MAX_TEXT_LENGTH,
  MAX_TEXT_SIZE_PT,
  MAX_WARMTH,
  MIN_SLIDE_COUNT,
  MIN_TEXT_SIZE_PT,
} from '@/document/limits';

export const SCHEMA_VERSION = 1;

export const FILTER_IDS = [
  'soft',
  'golden',
  'coast',
  'film',
  'vivid',
  'moody',
  'fade',
  'silver',
] as const;

export const TEXT_FACES = [
  'bundledSerif',
  'bundledSans',
  'bundledScript',
  'sys1',
  'sys2',
  'sys3',
  'sys4',
] as const;

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const percentSchema = z.int().min(0).max(100);
const pixelCountSchema = z.int().positive();

/** A rectangle in the upright, unmirrored photo, normalized to 0..1 from its top left. */
const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

/** The area that a template gave a photo. Spacing and margin changes are applied to it. */
const layoutCellSchema = z.object({
  /** In slide widths. */
  left: z.number(),
  right: z.number(),
  /** In slide heights. */
  top: z.number(),
  bottom: z.number(),
  /** The range of slides that the margin surrounds. */
  firstSlideIndex: z.int().min(0),
  lastSlideIndex: z.int().min(0),
  /** True when spacing and margin do not apply. */
  isFullBleed: z.boolean(),
});

const frameBaseSchema = z.object({
  id: z.string().min(1),
  /** Center, in slide widths. */
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
  /** Degrees clockwise about the center. */
  rotation: z.number(),
  mirrored: z.boolean(),
});

const photoSourceSchema = z.object({
  /** A library id (it contains "://") or a path relative to app storage. */
  assetRef: z.string().min(1),
  sourceWidth: pixelCountSchema,
  sourceHeight: pixelCountSchema,
  /** The union of the faces with padding for hair, or else the salient region. */
  subjectBox: boxSchema.nullable(),
  /** Brow to chin, without hair. */
  faceBoxes: z.array(boxSchema),
});

const photoFrameSchema = frameBaseSchema.extend({
  kind: z.literal('photo'),
  ...photoSourceSchema.shape,
  /** The point of the upright, unmirrored photo (0..1) at the frame's center. */
  cropX: z.number().min(0).max(1),
  cropY: z.number().min(0).max(1),
  /** At 1 the photo just covers the frame. */
  cropScale: z.number().min(1),
  isCropManual: z.boolean().default(false),
  filterId: z.enum(FILTER_IDS).nullable(),
  filterIntensity: percentSchema,
  warmth: z.int().min(-MAX_WARMTH).max(MAX_WARMTH),
  /** In pt, drawn inside the frame over the photo's edge. */
  borderWidth: z.number().min(0).max(MAX_BORDER_WIDTH_PT).default(0),
  borderColor: hexColorSchema.default('#FFFFFF'),
  /** `film` adds sprocket holes to the top and bottom border. */
  borderStyle: z.enum(['solid', 'film']).default('solid'),
  /** In pt. */
  cornerRadius: z.number().min(0).max(MAX_CORNER_RADIUS_PT).default(0),
  shadowIntensity: percentSchema.default(0),
  layoutCell: layoutCellSchema.optional(),
});

const textFrameSchema = frameBaseSchema.extend({
  kind: z.literal('text'),
  text: z.string().max(MAX_TEXT_LENGTH),
  face: z.enum(TEXT_FACES),
  sizePt: z.int().min(MIN_TEXT_SIZE_PT).max(MAX_TEXT_SIZE_PT),
  color: hexColorSchema,
  align: z.enum(['left', 'center', 'right']),
  /** In pt; 0 turns the outline off. */
  outlineWidth: z.number().min(0).max(MAX_OUTLINE_WIDTH_PT),
  outlineColor: hexColorSchema,
  backingColor: hexColorSchema.nullable().default(null),
  hasShadow: z.boolean().default(false),
});

const stickerFrameSchema = frameBaseSchema.extend({
  kind: z.literal('sticker'),
  remoteId: z.string().min(1),
  localPath: z.string().min(1),
  naturalWidth: pixelCountSchema,
  naturalHeight: pixelCountSchema,
});

const frameSchema = z.discriminatedUnion('kind', [
  photoFrameSchema,
  textFrameSchema,
  stickerFrameSchema,
]);

const imageBackgroundSchema = z.object({
  /** An asset reference, as in `assetRef`. */
  value: z.string().min(1),
  sourceWidth: pixelCountSchema,
  sourceHeight: pixelCountSchema,
});

const backgroundSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ink'), value: z.enum(INK_IDS) }),
  z.object({ type: z.literal('color'), value: hexColorSchema }),
  imageBackgroundSchema.extend({ type: z.literal('photo'), blur: percentSchema.default(0) }),
  imageBackgroundSchema.extend({ type: z.literal('search'), isTile: z.boolean().default(false) }),
]);

export const projectSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string().min(1),
  name: z.string().min(1),
  format: z.enum(FORMAT_IDS),
  slideCount: z.int().min(MIN_SLIDE_COUNT).max(MAX_SLIDE_COUNT),
  background: backgroundSchema,
  /** True once the user has chosen the background; templates then keep it. */
  isBackgroundManual: z.boolean().default(false),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  thumbnailPath: z.string().nullable(),
  /** Null once the photos are arranged by hand. */
  templateId: z.string().nullable().default(null),
  /** Selects the template's variation; Shuffle increments it. */
  layoutSeed: z.int().min(0).default(0),
  /** In pt. */
  spacing: z.number().min(0).max(MAX_SPACING_PT).default(0),
  margin: z.number().min(0).max(MAX_MARGIN_PT).default(0),
  /** Back to front: the array index is the z order. */
  frames: z
    .array(frameSchema)
    .refine(
      (frames) => frames.filter((frame) => frame.kind === 'photo').length <= MAX_PHOTO_COUNT,
      `frames contains more than ${MAX_PHOTO_COUNT} photo frames`
    ),
});

export type Project = z.infer<typeof projectSchema>;
export type Background = z.infer<typeof backgroundSchema>;
export type Box = z.infer<typeof boxSchema>;
export type Frame = z.infer<typeof frameSchema>;
export type LayoutCell = z.infer<typeof layoutCellSchema>;
export type PhotoSource = z.infer<typeof photoSourceSchema>;
export type PhotoFrame = z.infer<typeof photoFrameSchema>;
export type TextFrame = z.infer<typeof textFrameSchema>;
export type StickerFrame = z.infer<typeof stickerFrameSchema>;
export type FilterId = (typeof FILTER_IDS)[number];
export type TextFace = (typeof TEXT_FACES)[number];

/** A pure edit. It returns its argument when it changes nothing. */
export type ProjectEdit = (project: Project) => Project;
