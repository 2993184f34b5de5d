import { Body, Controller, Get, Module, Put } from '@nestjs/common';
import { z } from 'zod';
import { Authentication } from '../../src/common/http/authentication.decorator.js';
import { WeatherProvider } from '../../src/modules/weather-provider/weather-provider.js';
import { SCENARIOS, SimulatedWeatherProvider } from './simulated-weather.provider.js';

const scenarioSelectionSchema = z.object({ scenario: z.enum(SCENARIOS) });
type ScenarioSelection = z.infer<typeof scenarioSelectionSchema>;

@Controller('dev/scenario')
@Authentication('public')
class ScenarioController {
  constructor(private readonly provider: SimulatedWeatherProvider) {}

  @Get()
  getScenario(): ScenarioSelection {
    return { scenario: this.provider.getScenario() };
  }

  @Put()
  setScenario(
    @Body({ schema: scenarioSelectionSchema }) selection: ScenarioSelection,
  ): ScenarioSelection {
    this.provider.setScenario(selection.scenario);
    return selection;
  }
}

/** Needs a `SimulatedWeatherProvider` as the application's weather provider. */
@Module({
  controllers: [ScenarioController],
  providers: [{ provide: SimulatedWeatherProvider, useExisting: WeatherProvider }],
})
export class ScenarioModule {}
