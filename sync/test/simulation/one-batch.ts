import { simulate } from './simulate';

console.log(JSON.stringify(await simulate(JSON.parse(process.argv[2]))));
