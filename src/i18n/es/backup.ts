import type { backup as source } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof source, 'es'> = {
  ownerOnly: 'Las copias se hacen y se restauran en el teléfono del dueño.',
  lastBackup: 'Última copia',
  overdue: 'Atrasada',
  age: {
    never: 'Ninguna aún',
    daysAgo_one: 'Hace {{count}} día',
    daysAgo_many: 'Hace {{count, integer}} días',
    daysAgo_other: 'Hace {{count, integer}} días',
  },
  explanation:
    'Toda tu tienda en un archivo. Guárdalo en Drive, en tu correo o en un chat contigo, por si pierdes el teléfono. Quien tenga el archivo podrá leerlo.',
  create: 'Hacer copia ahora',
  creating: 'Creando la copia',
  savedQuestion: '¿Guardaste o enviaste el archivo de la copia?',
  saved: 'Sí',
  notSaved: 'No',
  pickFile: 'Elegir archivo de copia',
  pickFileHint: 'Nada cambia hasta que confirmes',
  automatic: {
    title: 'Copia automática',
    hint: 'En una carpeta, tras cada turno',
    directory: 'Carpeta',
  },
  reminder: {
    overdue_one: 'Llevas {{count}} día sin hacer copia.',
    overdue_many: 'Llevas {{count, integer}} días sin hacer copia.',
    overdue_other: 'Llevas {{count, integer}} días sin hacer copia.',
    automaticFailed: 'La copia automática falló.',
    action: 'Hacer copia',
  },
  localCopies: {
    title: 'Copias en este teléfono',
    safetyCopy: 'Antes de la última restauración',
    snapshot: 'Copia del cierre de caja',
  },
  guide: {
    title: 'Restaura tu negocio',
    find: {
      title: 'Busca tu última copia',
      hint: 'Un zip con «backup» en el nombre, en tu Drive, correo o chats.',
    },
    pick: {
      title: 'Elígela o escanea tu teléfono anterior',
      hint: 'Su QR está en Ajustes, Transferir datos.',
    },
    confirm: {
      title: 'Revisa y confirma',
      hint: 'Vuelven tus productos, ventas y fiados, y este pasa a ser el teléfono del dueño.',
    },
    spreadsheetHint:
      '¿Solo tienes una lista de productos? Elige el CSV o Excel para crear un negocio con ella.',
    scanTransfer: 'Escanear QR del otro teléfono',
  },
  restore: {
    title: 'Restaurar',
    checking: 'Comprobando la copia',
    failed: 'No se puede restaurar',
    nothingChanged: 'No se cambió nada en este teléfono.',
    chooseAnother: 'Elegir otra copia',
    counts: '{{products}}, {{customers}}',
    customerCount_one: '{{count}} cliente',
    customerCount_many: '{{count, integer}} clientes',
    customerCount_other: '{{count, integer}} clientes',
    savedAt: 'Fecha',
    sales: 'Ventas',
    noLostSales: 'Este teléfono no tiene ventas más recientes.',
    lostSales_one: 'Se perdería {{count}} venta más reciente de este teléfono.',
    lostSales_many: 'Se perderían {{count, integer}} ventas más recientes de este teléfono.',
    lostSales_other: 'Se perderían {{count, integer}} ventas más recientes de este teléfono.',
    otherBusiness:
      'Es otro negocio. Reemplazaría a {{businessName}} y todas sus ventas ({{saleCount, integer}}).',
    safetyCopyHint:
      'Esto reemplaza todo lo de este teléfono. Se guarda una copia de lo actual, y puedes volver a ella desde Ajustes.',
    laterRecordsHint: 'No incluye lo registrado después de esta fecha.',
    replace: 'Reemplazar mis datos',
    done: 'Tus datos se han restaurado',
  },
  recovery: {
    otherSource: 'Desde un archivo u otro teléfono',
    otherSourceMessage:
      'La app vuelve a la pantalla de bienvenida, donde puedes restaurar una copia o unirte con una invitación. El archivo dañado se conserva en este teléfono.',
  },
  errors: {
    backupUnrecognized: 'Este archivo no es una copia de seguridad de esta app.',
    backupDamaged: 'Esta copia está dañada o incompleta. Descárgala o envíala de nuevo, o usa otra.',
    backupTooNew:
      'Esta copia se hizo con una versión más nueva de la app. Actualiza la app para restaurarla.',
    backupTooLarge:
      'Este archivo es demasiado grande. Una copia puede ocupar hasta {{limitMegabytes, integer}} MB.',
    backupInflatesTooFar: 'Al descomprimirse, este archivo ocupa más de lo que admite una copia.',
    backupInconsistent: 'Los registros de esta copia no cuadran entre sí. Usa otra copia.',
    backupIsStaffCopy: 'Esta copia es para el teléfono de un empleado. Solo se puede restaurar la del dueño.',
    staffCopyMismatch: 'Esta copia no se hizo para este teléfono. Pide al dueño que lo invite de nuevo.',
    backupDirectoryUnavailable:
      'No se pudo guardar la copia en {{directoryName}}. Comprueba que hay espacio o vuelve a elegir la carpeta.',
  },
};
