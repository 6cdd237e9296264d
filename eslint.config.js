export { default } from '@florin/config/eslint';
