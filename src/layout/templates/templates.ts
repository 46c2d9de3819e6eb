import type { Template } from '@/layout/Template';
import { backdrop } from '@/layout/templates/backdrop';
import { checker } from '@/layout/templates/checker';
import { editorial } from '@/layout/templates/editorial';
import { film } from '@/layout/templates/film';
import { gallery } from '@/layout/templates/gallery';
import { glow } from '@/layout/templates/glow';
import { mosaic } from '@/layout/templates/mosaic';
import { overlap } from '@/layout/templates/overlap';
import { panorama } from '@/layout/templates/panorama';
import { scrapbook } from '@/layout/templates/scrapbook';
import { solo } from '@/layout/templates/solo';
import { strip } from '@/layout/templates/strip';
import { wall } from '@/layout/templates/wall';

/** In the order of the Layout panel. */
export const TEMPLATES: Template[] = [
  wall,
  strip,
  editorial,
  scrapbook,
  gallery,
  mosaic,
  backdrop,
  film,
  glow,
  overlap,
  checker,
  panorama,
  solo,
];
