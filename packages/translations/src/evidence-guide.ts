import { defineTranslations } from './define-translations';

export const evidenceGuideTranslations = defineTranslations({
  en: {
    guide: `HOW TO VERIFY THIS EXPORT

You need no account and none of our software: only a shell with sha256sum and
openssl, as on Linux, or in Git Bash on Windows.

1. Extract the whole ZIP file.
2. Get the root certificate of the timestamp authority from that authority, not
   from the sender of this export. This command shows which authority it is:
     openssl ts -reply -in checkpoints/000001.tsr -text
3. Read verify.sh, which is short, and run it in the extracted directory:
     sh verify.sh /path/to/root-certificate.pem
   Its last line is VERIFIED or FAILED. If the authority's certificate has
   expired, append -attime and a time before its expiry, in seconds since 1970.

Without .tsr files, run "sh verify.sh". That shows only that the parts of the
export agree with each other.

WHAT IT PROVES

Every file in the folders and every line of history.jsonl existed, exactly as
it is here, by the time of the first timestamped checkpoint that covers it. No
line has been changed, inserted or taken out since. A line whose content was
erased for data protection keeps only its hash, and verify.sh counts those.

WHAT IT DOES NOT PROVE

It does not prove when or where a photo was taken, or that what it shows is
true. Capture times come from the device, and all other times in the history
from the server. Nothing after the last checkpoint is covered. File names,
index.html, memos.xlsx and users.json are reading aids and are not covered.

THE PARTS

history.jsonl   One event per line. To see when a file arrived and in which
                memo, search it for the file's hash from SHA256SUMS.
checkpoints/    Each .txt file holds the SHA-256 of the checkpoint before it,
                then that of each history line since. Its .tsr file is an
                RFC 3161 timestamp of it.
SHA256SUMS      The SHA-256 of every file in this export.
users.json      The name for each actorId in the history.
Folders         Every version of every file, also those of deleted memos.
`,
  },
  de: {
    guide: `SO PRÜFEN SIE DIESEN EXPORT

Sie brauchen kein Konto und keine Software von uns: nur eine Shell mit
sha256sum und openssl, etwa unter Linux oder in Git Bash unter Windows.

1. Entpacken Sie die ganze ZIP-Datei.
2. Holen Sie das Wurzelzertifikat des Zeitstempeldienstes von diesem Dienst,
   nicht vom Absender des Exports. Dieser Befehl zeigt, welcher Dienst es ist:
     openssl ts -reply -in checkpoints/000001.tsr -text
3. Lesen Sie das kurze Skript verify.sh und starten Sie es im entpackten Ordner:
     sh verify.sh /pfad/zum/wurzelzertifikat.pem
   Die letzte Zeile lautet VERIFIED (bestätigt) oder FAILED (fehlgeschlagen).
   Ist das Zertifikat des Dienstes abgelaufen, ergänzen Sie -attime und einen
   Zeitpunkt vor dem Ablauf, in Sekunden seit 1970.

Fehlen .tsr-Dateien, starten Sie „sh verify.sh“. Das zeigt nur, dass die Teile
des Exports zueinander passen.

WAS DER EXPORT BELEGT

Jede Datei in den Ordnern und jede Zeile in history.jsonl hat genau so schon
existiert, als der erste Prüfpunkt, der sie umfasst, seinen Zeitstempel erhielt.
Seitdem wurde keine Zeile geändert, eingefügt oder entfernt. Von einer Zeile,
die aus Datenschutzgründen gelöscht wurde, bleibt nur der Hashwert; verify.sh
zählt diese Zeilen.

WAS ER NICHT BELEGT

Er belegt nicht, wann oder wo ein Foto aufgenommen wurde oder dass stimmt, was
es zeigt. Aufnahmezeiten stammen vom Gerät, alle anderen Zeiten im Verlauf vom
Server. Was nach dem letzten Prüfpunkt geschah, ist nicht erfasst. Dateinamen,
index.html, memos.xlsx und users.json sind Lesehilfen und nicht abgesichert.

DIE BESTANDTEILE

history.jsonl   Ein Ereignis pro Zeile. Suchen Sie darin den Hashwert einer
                Datei aus SHA256SUMS, um Eingang und Memo der Datei zu finden.
checkpoints/    Jede .txt-Datei enthält den SHA-256 des vorigen Prüfpunkts und
                den jeder Verlaufszeile seitdem. Die .tsr-Datei ist ihr
                Zeitstempel nach RFC 3161.
SHA256SUMS      Der SHA-256 jeder Datei dieses Exports.
users.json      Der Name zu jeder actorId im Verlauf.
Ordner          Jede Version jeder Datei, auch aus gelöschten Memos.
`,
  },
});
