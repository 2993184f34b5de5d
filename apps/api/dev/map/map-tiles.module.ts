import { Controller, Get, Header, Module, Param, Query } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { z } from 'zod';
import { Authentication } from '../../src/common/http/authentication.decorator.js';
import { renderMapTile, type TileAddress, type TileColors } from './map-tile.js';

const indexSchema = z.coerce.number().int().min(0);
const addressSchema = z.object({
  zoom: indexSchema.min(3).max(20),
  x: indexSchema,
  y: indexSchema,
});
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const colorsSchema = z.object({ land: colorSchema, label: colorSchema });

@Controller('dev/map-tiles')
@Authentication('public')
@SkipThrottle()
class MapTilesController {
  @Get(':zoom/:x/:y')
  @Header('Content-Type', 'image/svg+xml')
  @Header('Cache-Control', 'max-age=86400')
  getTile(
    @Param({ schema: addressSchema }) address: TileAddress,
    @Query({ schema: colorsSchema }) colors: TileColors,
  ): string {
    return renderMapTile(address, colors);
  }
}

/** Serves the map of the browser preview, where Google's map cannot run. */
@Module({ controllers: [MapTilesController] })
export class MapTilesModule {}
