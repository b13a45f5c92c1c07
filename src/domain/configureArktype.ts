// Import this module before arktype, which reads its configuration when it loads.
import { configure } from 'arktype/config';

configure({
  // Hermes would compile arktype's generated functions at run time, for no gain in speed.
  jitless: true,
});
