import { refuse, type Outcome } from '@efb/shared/domain/outcome';
import { GSX_SERVICES, type GsxState, type MenuRequest } from '@efb/shared/gsxBridge';
import type { GsxLink } from './gsxLink';

const REACT_WITHIN_MS = 10_000;

/** The only orders that the bridge passes on to GSX. */
export class GroundServices {
  private triggering = false;

  constructor(private readonly link: GsxLink) {}

  /** One at a time: GSX acknowledges triggers sent together, but runs only the last. */
  async trigger(service: string): Promise<Outcome<void>> {
    if (!Object.hasOwn(GSX_SERVICES, service)) return refuse('There is no such service.');
    if (this.triggering) return refuse('GSX is still starting the last service. Try again in a moment.');
    const reaction = ({ services, question }: GsxState): string =>
      JSON.stringify([services.find(({ id }) => id === service)?.state, question]);
    const before = reaction(this.link.state);
    this.triggering = true;
    try {
      const sent = await this.link.command('service.trigger', { service });
      if (!sent.ok || (await this.link.until((state) => reaction(state) !== before, REACT_WITHIN_MS)))
        return sent;
      return refuse('GSX took the request but did not start the service.');
    } finally {
      this.triggering = false;
    }
  }

  async workMenu(request: MenuRequest): Promise<Outcome<void>> {
    if (request.action !== 'pick') return this.link.command(`menu.${request.action}`);
    const option = this.link.state.question?.options[request.index];
    if (option?.label !== request.label || option.disabled)
      return refuse('GSX is no longer offering that choice.');
    return this.link.command('menu.pick', { index: request.index });
  }
}
