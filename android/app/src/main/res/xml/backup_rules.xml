<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. An include list excludes everything else, such as the live database. -->
<full-backup-content>
    <include domain="file" path="backup/" />
</full-backup-content>
