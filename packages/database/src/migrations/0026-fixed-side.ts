export default `
alter table transfers add column fixed_side text not null default 'sent';
`;
