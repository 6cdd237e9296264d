const partner = (name: string, legalName: string, number: number, licenceGroup = legalName) => ({
  name,
  legalName: `${legalName} (fictional)`,
  // No real firm has a reference number that starts with a zero, or an `.example` domain.
  firmReference: String(number).padStart(7, '0'),
  licenceGroup,
  domains: [`${name.toLowerCase().replaceAll(' ', '')}.example`],
});

export const FICTIONAL_PARTNERS = {
  quill: partner('Quillmere Bank', 'Quillmere Bank plc', 101),
  pip: partner('Pipwhistle', 'Quillmere Bank plc', 101),
  tarn: partner('Tarnwold', 'Tarnwold Building Society', 102),
  osk: partner('Oskerby Bank', 'Oskerby Bank Limited', 103),
  fen: partner('Fenlarrow', 'Fenlarrow Mutual Society', 104),
  bram: partner('Bramblewick Credit', 'Bramblewick Credit Limited', 105),
  lark: partner('Larkhithe Loans', 'Larkhithe Lending Limited', 106),
  wend: partner('Wendlecote', 'Wendlecote Home Finance Limited', 107),
  marl: partner('Marlspire', 'Marlspire Investments Limited', 108),
  yarr: partner('Yarrowgate Wealth', 'Yarrowgate Wealth Limited', 109),
  hob: partner('Hobbleton Cover', 'Hobbleton Insurance Limited', 110),
  sel: partner('Selkwater', 'Selkwater Assurance plc', 111),
};
