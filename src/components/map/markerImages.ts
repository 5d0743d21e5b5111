import class0 from '../../../assets/markers/class0.png';
import class1 from '../../../assets/markers/class1.png';
import class2 from '../../../assets/markers/class2.png';
import class3 from '../../../assets/markers/class3.png';
import class4 from '../../../assets/markers/class4.png';
import class5 from '../../../assets/markers/class5.png';
import class6 from '../../../assets/markers/class6.png';
import class7 from '../../../assets/markers/class7.png';
import class8 from '../../../assets/markers/class8.png';

/** Indexed by magnitude class. `npm run assets:build` renders them from `MAGNITUDE_STYLES`. */
export const MARKER_IMAGES = [
  class0,
  class1,
  class2,
  class3,
  class4,
  class5,
  class6,
  class7,
  class8,
];
