<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. An include rule excludes every other file. -->
<full-backup-content>
    <include domain="file" path="mmkv/" />
</full-backup-content>
