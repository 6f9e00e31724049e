import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SCENARIOS } from './model';
import { runScenario } from './runScenario';

const SCENARIO_NAMES = SCENARIOS.map(scenario => scenario.name);
const USAGE = `Usage: npm run bench:mesh -- [--json] [--seed N] [--layouts N] [--scenario ${SCENARIO_NAMES.join('|')}]...`;

const optionsSchema = z.object({
  json: z.boolean().default(false),
  seed: z.coerce.number().int().default(1),
  layouts: z.coerce.number().int().positive().optional(),
  scenario: z.array(z.enum(SCENARIO_NAMES)).default(SCENARIO_NAMES),
});

function parseOptions() {
  try {
    const { values } = parseArgs({
      options: {
        json: { type: 'boolean' },
        seed: { type: 'string' },
        layouts: { type: 'string' },
        scenario: { type: 'string', multiple: true },
      },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    console.error(
      `${error instanceof z.ZodError ? z.prettifyError(error) : error}\n${USAGE}`,
    );
    process.exit(2);
  }
}

async function runSimulation(): Promise<void> {
  const options = parseOptions();
  const rows = [];
  for (const scenario of SCENARIOS.filter(({ name }) =>
    options.scenario.includes(name),
  )) {
    const layoutCount = options.layouts ?? scenario.layoutCount;
    console.error(
      `Simulating ${scenario.name}: ${layoutCount * scenario.sendersPerLayout} runs`,
    );
    rows.push(
      ...(await runScenario({ ...scenario, layoutCount }, options.seed)),
    );
  }
  if (options.json) {
    console.log(JSON.stringify(rows, null, 2));
  } else {
    console.log(`A simulation, not a field measurement. Seed ${options.seed}.`);
    console.table(rows);
  }
}

runSimulation();
