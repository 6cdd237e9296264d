export { explain } from './explain';
export { connectOperator, type Backing, type Operator } from './operator';
