import { MalformedFile } from '#lib/imports/import-file';
import { statementReader, type FindAccount } from './camt-053';
import { statusReportReader } from './pain-002';
import { readXmlRecords } from './xml-records';

const NAMESPACE = /^urn:iso:std:iso:20022:tech:xsd:(camt\.053\.001\.0[2-8]|pain\.002\.001\.\d\d)$/;

/** Reads whichever the bank has sent: statements (camt.053) or a status report (pain.002). */
export async function readBankFile(source: AsyncIterable<Uint8Array>, findAccount: FindAccount) {
  const camt053 = statementReader(findAccount);
  const pain002 = statusReportReader();
  await readXmlRecords(source, NAMESPACE, { ...camt053.readers, ...pain002.readers });
  const file = camt053.finish() ?? pain002.finish();
  if (!file) throw new MalformedFile('Line 1: the file holds no statement and no status report.');
  return file;
}
