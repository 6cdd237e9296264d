export { connectOperator, type Backing } from './operator';
