import type { transfer as source } from '../en/transfer';
import type { Translation } from '../Translation';

export const transfer: Translation<typeof source, 'tr'> = {
  code: 'Aktarım QR kodu',
  scanHint: 'Diğer telefondaki QR koda doğrultun',
  showCode: 'QR kodu göster',
  sendAsFile: 'Dosya olarak gönder',
  pickFile: 'Dosyadan al',
  durationSeconds_one: 'QR ile yaklaşık {{count}} saniye',
  durationSeconds_other: 'QR ile yaklaşık {{count}} saniye',
  durationMinutes_one: 'QR ile yaklaşık {{count}} dakika',
  durationMinutes_other: 'QR ile yaklaşık {{count}} dakika',
  qrRecommended: 'Diğer telefonun kamerasını hazırlayın. İnternet gerekmez.',
  fileRecommended: 'Dosya çok daha hızlıdır. Quick Share, AirDrop, Bluetooth ya da mesajla gönderin.',
  sendingHint: 'Kod sürekli değişir. Diğer telefon hepsini alana kadar ikisini de sabit tutun.',
  receiving: 'Alınıyor',
  title: 'Başka telefona taşıyın',
  message:
    'Bütün dükkânı internet olmadan bir telefondan diğerine kopyalayın. Alan telefon işletme sahibinin telefonu olur.',
  send: 'Bu telefondan gönder',
  receive: 'Bu telefona al',
  preparing: 'Verileriniz hazırlanıyor',
  sendInstructions: 'Diğer telefonda ilk ekrandan “Geri yükle”ye dokunup aktarım kodunu okutun.',
  receiveInstructions: 'Diğer telefonda Ayarlar’dan Veri aktarımı’nı açıp “Bu telefondan gönder”e dokunun.',
  errors: {
    transferCodeForeign: 'Bu kod, uygulamanın aktarım kodu değil.',
    transferVersionTooNew: 'Diğer telefonda daha yeni bir sürüm var. Bu telefondaki uygulamayı güncelleyin.',
    transferDamaged: 'Kod hatalı okundu. Okutmaya devam edin.',
    transferIdMismatch: 'Bu kod başka bir aktarıma ait. Onunla yeniden başlamak için “Vazgeç”e dokunun.',
  },
};
