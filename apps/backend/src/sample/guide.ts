import type { SampleWinery } from './shorthand';
import * as cayuga from './wineries/cayuga';
import * as keuka from './wineries/keuka';
import * as east from './wineries/seneca-east';
import * as southeast from './wineries/seneca-southeast';
import * as west from './wineries/seneca-west';
import * as glen from './wineries/watkins-glen';

export interface SampleTrail {
  name: string;
  about: string;
  /** In driving order, each with its offering note. */
  stops: [SampleWinery, string][];
}

export const SAMPLE_WINERIES: SampleWinery[] = [glen, southeast, east, west, keuka, cayuga].flatMap(
  Object.values,
);

/** The winery that the sample staff member keeps. */
export const STAFFED_WINERY = glen.lanternGorge;

export const SAMPLE_TRAILS: SampleTrail[] = [
  {
    name: 'Around Seneca Lake',
    about:
      'Up the sunny east shore from Watkins Glen, through Geneva and home down the west. All eight make a long day, so choose four or five and name a driver.',
    stops: [
      [
        southeast.tinKettle,
        'Start with Grüner and warm bread in the farmhouse kitchen. They stop for lunch at 12:30.',
      ],
      [southeast.slowComet, 'Four sparkling wines on the terrace, with a fifth for trail visitors.'],
      [southeast.shaleAndThimble, 'The stop for reds. Ask for a taste of Saperavi from the barrel.'],
      [
        east.paperHeron,
        'Have lunch here: lake trout and the estate Riesling. No booking needed before noon.',
      ],
      [east.secondFrost, 'Ice wine by the fire, with shortbread. It closes early in winter.'],
      [west.drowsyTrout, 'Six easy wines, pizza from the oven and a juice flight for the driver.'],
      [west.marmaladeBarn, 'Gewürztraminer downstairs and prints in the hayloft. Keep the glass.'],
      [west.owlAndLadder, 'Open latest, so finish here with Cabernet Franc, cider and raclette.'],
    ],
  },
  {
    name: 'Keuka Bluffs and Branches',
    about:
      'From the old cellars of Hammondsport along the high west road, then over the top of the bluff to supper in Penn Yan. Best on a Friday or a weekend.',
    stops: [
      [keuka.propellerHill, 'Tour the stone vaults on the hour, then taste the Brut that ages in them.'],
      [keuka.wishboneBluff, 'Single-block Rieslings and the best view of the day. Allow a full hour.'],
      [keuka.mittenAndMoss, 'Pét-nat in a sugar shack. Call ahead from Monday to Thursday.'],
      [
        keuka.threeUmbrellas,
        'Three rosés, from pale to dark, and a picnic basket to take down to the marsh.',
      ],
      [keuka.buttonbushLanding, 'Your tasting is free with supper, and there are fiddles on some Saturdays.'],
    ],
  },
  {
    name: 'Cayuga Falls and Farms',
    about:
      'An easy afternoon up the west shore from Ithaca, with a waterfall, a goat dairy and very little driving between them.',
    stops: [
      [cayuga.footnote, 'Unusual grapes on tap, and dumplings before you set out.'],
      [cayuga.inkwellFalls, 'Walk to the falls first. The Syrah tastes better after the climb.'],
      [
        cayuga.quinceAndCompass,
        'Four wines, each with its own goat cheese. Arrive by 3 PM to see the herd come in.',
      ],
      [cayuga.snowGoosePost, 'Five wines and a postcard to send. Weekends only in winter.'],
    ],
  },
];
