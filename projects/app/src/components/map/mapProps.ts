import type { MapRoute } from '@efb/shared/domain/map/route';
import type { ShownAircraft, ShownController } from '@efb/shared/domain/traffic/picture';

export interface MapProps {
  route: MapRoute;
  aircraft: ShownAircraft[];
  controllers: ShownController[];
  selected?: ShownAircraft;
  onSelect: (aircraft: ShownAircraft | undefined) => void;
}
