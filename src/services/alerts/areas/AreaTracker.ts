import { Mutex } from 'async-mutex';
import { difference, union } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Alert, AreaMatch } from '../../../models/alert';
import type { Coordinates } from '../../../models/location';
import { UNKNOWN_AREA, type WatchedArea } from '../../../models/watchedArea';
import {
  readDocument,
  writeDocument,
} from '../../../storage/queries/documents';
import { subscribeToValue } from '../../../utils/subscribeToValue';
import type { Dependencies } from '../../app/services';
import { loadCountyAtlas, type CountyAtlas } from './CountyAtlas';
import { createAreaMatcher, splitAreaName } from './createAreaMatcher';
import { resolveWatchedArea } from './resolveWatchedArea';
import { US_COUNTRY_CODES } from './usStates';

const DOCUMENT_KEY = 'alertAreas';
const MAX_KNOWN_NAMES = 6000;
// About 1 km, so that the stored position changes rarely.
const STORED_POSITION_DECIMALS = 2;

const positionSchema = z
  .object({ lat: z.number(), lon: z.number() })
  .nullable();
const namesSchema = z.array(z.string());
/** Both records are keyed by country code. */
const documentSchema = z.object({
  /** A background launch gets no fix, so it matches against this. */
  lastPosition: positionSchema,
  knownNames: z.record(z.string(), namesSchema),
  selections: z.record(
    z.string(),
    z.object({
      selectedNames: namesSchema,
      deselectedNames: namesSchema,
      position: positionSchema,
    }),
  ),
});
type AreaDocument = z.infer<typeof documentSchema>;

export interface AreaState {
  area: WatchedArea;
  matchAlert(alert: Alert): AreaMatch;
}

function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: round(lat, STORED_POSITION_DECIMALS),
    lon: round(lon, STORED_POSITION_DECIMALS),
  };
}

/** Derives the watched area from the location, the offline regions and the user's selection. */
export class AreaTracker {
  readonly store = createStore<AreaState>(() => ({
    area: UNKNOWN_AREA,
    matchAlert: createAreaMatcher(UNKNOWN_AREA, null),
  }));
  private document: AreaDocument = {
    lastPosition: null,
    knownNames: {},
    selections: {},
  };
  private atlas: CountyAtlas | null = null;
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: Dependencies<
      'scope' | 'storage' | 'location' | 'permissions' | 'regions'
    >,
  ) {}

  async startTracking(): Promise<void> {
    const { scope, storage, location, permissions, regions } =
      this.dependencies;
    try {
      this.document =
        (await readDocument(
          storage.database.orm,
          DOCUMENT_KEY,
          documentSchema,
        )) ?? this.document;
    } catch (error) {
      // Tracking continues without the stored selection.
      scope.reportError(error);
    }
    const updateArea = () => scope.runTask(() => this.updateArea());
    scope.addCleanup(location.store.subscribe(updateArea));
    scope.addCleanup(permissions.store.subscribe(updateArea));
    scope.addCleanup(
      subscribeToValue(
        regions.store,
        state => state.regions.length,
        updateArea,
      ),
    );
    await this.updateArea();
  }

  /** The counties in the United States; elsewhere, every area that the providers have named. */
  listSelectableNames(): string[] {
    const { countryCode } = this.store.getState().area;
    return (
      this.atlas?.listCountyNames() ??
      this.document.knownNames[countryCode ?? ''] ??
      []
    );
  }

  async addKnownNames(countryCode: string, areaNames: string[]): Promise<void> {
    const { knownNames } = this.document;
    const previousNames = knownNames[countryCode] ?? [];
    const names = union(previousNames, areaNames.flatMap(splitAreaName));
    if (
      !US_COUNTRY_CODES.includes(countryCode) &&
      names.length > previousNames.length
    ) {
      await this.updateDocumentIfWritable({
        knownNames: {
          ...knownNames,
          [countryCode]: names.slice(-MAX_KNOWN_NAMES),
        },
      });
    }
  }

  /** Deselects the rest of `offeredNames`. An empty `selectedNames` clears the selection. */
  async selectNames(
    countryCode: string,
    selectedNames: string[],
    offeredNames: string[],
  ): Promise<void> {
    const { selections, lastPosition: position } = this.document;
    const deselectedNames =
      selectedNames.length > 0 && !this.atlas
        ? difference(offeredNames, selectedNames)
        : [];
    try {
      await this.updateDocument({
        selections: {
          ...selections,
          [countryCode]: { selectedNames, deselectedNames, position },
        },
      });
    } finally {
      await this.updateArea();
    }
  }

  private updateDocument(changes: Partial<AreaDocument>): Promise<void> {
    this.document = { ...this.document, ...changes };
    return writeDocument(
      this.dependencies.storage.database.orm,
      DOCUMENT_KEY,
      this.document,
    );
  }

  /** For derived data: after a failed write it stays in memory, and the next write includes it. */
  private async updateDocumentIfWritable(
    changes: Partial<AreaDocument>,
  ): Promise<void> {
    await Promise.allSettled([this.updateDocument(changes)]);
  }

  private async updateLastPosition(fix: Coordinates | null): Promise<void> {
    // The status is undefined until the first permission check resolves.
    const status =
      this.dependencies.permissions.store.getState().location ?? 'granted';
    const previousPosition = this.document.lastPosition;
    const newestPosition = fix ? roundPosition(fix) : previousPosition;
    const lastPosition = status === 'granted' ? newestPosition : null;
    if (!shallow(lastPosition, previousPosition)) {
      await this.updateDocumentIfWritable({ lastPosition });
    }
  }

  private updateArea(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { location, regions } = this.dependencies;
      const { fix, country } = location.store.getState();
      const countryCode = country?.code ?? null;
      this.atlas = US_COUNTRY_CODES.includes(countryCode ?? '')
        ? (this.atlas ?? (await loadCountyAtlas()))
        : null;
      await this.updateLastPosition(fix);
      const area = resolveWatchedArea({
        countryCode,
        fix,
        atlas: this.atlas,
        lastPosition: this.document.lastPosition,
        regionBoxes: regions.store
          .getState()
          .regions.map(region => region.bbox),
        selection: this.document.selections[countryCode ?? ''],
      });
      this.store.setState({
        area,
        matchAlert: createAreaMatcher(area, this.atlas),
      });
    });
  }
}
