import { Category } from '@nearlend/rules/vocabulary';

// A hyphen joins the two words of a phrase.
const CLUES = {
  [Category.TOOLS]: `tool toolbox drill driver screwdriver saw jigsaw chainsaw sander grinder router planer hammer sledgehammer wrench spanner socket
    ladder stepladder scaffold mower lawnmower strimmer trimmer shears blower wheelbarrow shovel spade rake axe compressor generator welder
    nailer nail-gun heat-gun cutter clamp jack sprayer pressure-washer jet-wash power-washer cement-mixer multimeter workbench dewalt makita`,
  [Category.VEHICLES]: `bike ebike bicycle tandem scooter moped motorbike motorcycle car van truck trailer camper campervan caravan skateboard
    longboard roof-box roof-rack bike-rack`,
  [Category.WATER]: `kayak canoe paddleboard paddle-board sup surfboard bodyboard wakeboard boat dinghy raft wetsuit snorkel scuba fins
    fishing jet-ski life-jacket`,
  [Category.OUTDOOR]: `tent camping hiking backpack rucksack sleeping-bag hammock stove cooler ski snowboard sled sledge snowshoe climbing
    binoculars telescope golf tennis racket crampon`,
  [Category.ELECTRONICS]: `projector camera gopro lens tripod gimbal drone laptop computer monitor tablet ipad tv television console playstation
    ps5 xbox nintendo vr headset headphones microphone printer scanner`,
  [Category.PARTY]: `party wedding gazebo marquee speaker karaoke dj disco bouncy balloon bunting costume barbecue bbq grill folding-table
    folding-chair fog-machine smoke-machine popcorn festoon`,
  [Category.HOME]: `vacuum hoover cleaner steamer iron sewing mixer blender juicer fryer oven fridge mattress airbed bed cot crib highchair
    stroller pram dehumidifier heater fan conditioner`,
  [Category.OTHER]:
    'guitar piano violin drum suitcase dumbbell treadmill exercise-bike wheelchair crutch book',
};

const CATEGORY_OF = new Map(
  Object.entries(CLUES).flatMap(([category, clues]) =>
    clues.split(/\s+/).map((clue) => [clue, category]),
  ),
);

const lookUp = (clue) =>
  CATEGORY_OF.get(clue) ??
  CATEGORY_OF.get(clue.replace(/s$/, '')) ??
  CATEGORY_OF.get(clue.replace(/es$/, ''));

/** The category that a title points to, or undefined. */
export function suggestCategory(title) {
  // The thing itself comes last ("car vacuum"), but before any extras ("kayak with trailer").
  for (const part of title.toLowerCase().split(/,|\+|\(| with | for | and /)) {
    const words = part.match(/[a-z\d]+/g) ?? [];
    for (let index = words.length - 1; index >= 0; index -= 1) {
      const category =
        lookUp(`${words[index - 1]}-${words[index]}`) ?? lookUp(words[index]);
      if (category) return category;
    }
  }
  return undefined;
}
