import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Banana from 'lucide-react-native/icons/banana';
import Bath from 'lucide-react-native/icons/bath';
import Battery from 'lucide-react-native/icons/battery';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import Cigarette from 'lucide-react-native/icons/cigarette';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Ham from 'lucide-react-native/icons/ham';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Milk from 'lucide-react-native/icons/milk';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Nut from 'lucide-react-native/icons/nut';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';

import type { CatalogIconName } from '@/domain/appearance';

export const CATALOG_ICONS: Record<CatalogIconName, LucideIcon> = {
  basket: ShoppingBasket,
  wheat: Wheat,
  croissant: Croissant,
  sandwich: Sandwich,
  cake: CakeSlice,
  cookie: Cookie,
  candy: Candy,
  iceCream: IceCreamCone,
  popcorn: Popcorn,
  nut: Nut,
  apple: Apple,
  banana: Banana,
  cherry: Cherry,
  citrus: Citrus,
  grape: Grape,
  carrot: Carrot,
  greens: LeafyGreen,
  bean: Bean,
  milk: Milk,
  egg: Egg,
  beef: Beef,
  ham: Ham,
  drumstick: Drumstick,
  fish: Fish,
  soup: Soup,
  pizza: Pizza,
  droplet: Droplet,
  coffee: Coffee,
  soda: CupSoda,
  water: GlassWater,
  beer: Beer,
  wine: Wine,
  snowflake: Snowflake,
  spray: SprayCan,
  bath: Bath,
  baby: Baby,
  pill: Pill,
  paw: PawPrint,
  cigarette: Cigarette,
  battery: Battery,
  newspaper: Newspaper,
  package: Package,
};
