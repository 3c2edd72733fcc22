<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. An include list excludes everything else, such as the live database. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="backup/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="backup/" />
    </device-transfer>
</data-extraction-rules>
